import {nameOf} from '@deckbuilder/core/cards/cardRef';
import {MAX_QUANTITY} from '@deckbuilder/core/collection/entry';
import type {Holding} from '@deckbuilder/core/collection/holdings';
import {shortPlace} from '@deckbuilder/core/collection/place';
import {t} from 'i18next';
import {memo} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {CardPicture} from '@/components/cards/CardPicture';
import {LookupTag} from '@/components/cards/cardTags';
import {ManaCost} from '@/components/cards/ManaPips';
import {detailText, languageText, printingText} from '@/components/cards/printingText';
import {RarityMark} from '@/components/cards/RarityMark';
import {AppText} from '@/components/shared/AppText';
import {Glyph} from '@/components/shared/Glyph';
import {Stepper} from '@/components/shared/Stepper';
import {Tag} from '@/components/shared/Tag';
import {Touchable} from '@/components/shared/Touchable';
import {moneyText} from '@/hooks/useMoney';
import {defineLook} from '@/theme/look';
import {TOUCH_TARGET} from '@/theme/palette';

export interface HoldingProps {
  holding: Holding;
  /** Given only while rows are being selected. */
  selected?: boolean;
  onPress(stackId: string): void;
  onLongPress?(stackId: string): void;
}

export interface HoldingLineProps extends HoldingProps {
  style: StyleProp<ViewStyle>;
  /** The characters of a place that fit on two lines. */
  placeLength?: number;
  /** Gives the row its − and +. */
  onStep?(holding: Holding, isMore: boolean): void;
}

const STEPPER_WIDTH = 2 * TOUCH_TARGET + 24;

/** Every save makes new holdings, though few of them differ. */
const isSame = <T extends object>(a: T, b: T) =>
  (Object.keys(b) as (keyof T)[]).every(key => a[key] === b[key]);

export const HoldingLine = memo(
  ({
    holding,
    selected,
    style,
    placeLength = 40,
    onPress,
    onLongPress,
    onStep,
  }: HoldingLineProps) => {
    const styles = useLook();
    const {stack, card, unitPrice, currency, deckName} = holding;
    const name = nameOf(stack);
    const isInDeck = deckName !== undefined;
    const place = isInDeck ? t('browsing.inDeck', {deck: deckName}) : stack.location;
    const choice =
      selected === undefined ? undefined : ({role: 'checkbox', 'aria-checked': selected} as const);
    return (
      <View style={[styles.line, selected && styles.selected, style]}>
        <Touchable
          {...choice}
          style={styles.body}
          onPress={() => onPress(stack.id)}
          onLongPress={() => onLongPress?.(stack.id)}>
          {choice && <Glyph name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'} />}
          <CardPicture card={card} width={54} />
          <View style={styles.words}>
            <View style={styles.row}>
              <AppText variant="label" numberOfLines={1} style={styles.wide}>
                {name}
              </AppText>
              <AppText variant="label" tone={unitPrice === null ? 'muted' : 'money'}>
                {moneyText(unitPrice, currency)}
              </AppText>
              <AppText variant="caption">{t('collection.copies', {count: stack.quantity})}</AppText>
            </View>
            <View style={styles.row}>
              <RarityMark card={card} />
              <AppText variant="caption" numberOfLines={1} style={styles.wide}>
                {detailText(printingText(stack), stack.condition, languageText(stack))}
              </AppText>
              <LookupTag row={stack} />
              {stack.finish !== 'plain' && (
                <Tag tone="warning" label={t(`cards.finishes.${stack.finish}`)} />
              )}
              {stack.proxy && <Tag label={t('collection.proxy')} />}
              {stack.tradeable && <Tag tone="accent" label={t('collection.forTrade')} />}
              <ManaCost card={card} size={14} />
            </View>
            {place ? (
              <AppText
                variant="caption"
                tone={isInDeck ? 'accent' : 'muted'}
                numberOfLines={2}
                style={onStep && styles.besideStepper}>
                {shortPlace(place, placeLength)}
              </AppText>
            ) : null}
          </View>
        </Touchable>
        {onStep && (
          <View style={styles.stepper}>
            <Stepper
              label={name}
              value={stack.quantity}
              min={0}
              max={MAX_QUANTITY}
              onChange={quantity => onStep(holding, quantity > stack.quantity)}
            />
          </View>
        )}
      </View>
    );
  },
  ({holding: was, ...before}, {holding, ...after}) => isSame(was, holding) && isSame(before, after),
);

const useLook = defineLook(palette => ({
  line: {
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: {borderColor: palette.accent, backgroundColor: palette.accentWash},
  body: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 5,
    paddingRight: 10,
  },
  words: {flex: 1, alignSelf: 'stretch', gap: 3, overflow: 'hidden'},
  row: {flexDirection: 'row', alignItems: 'center', gap: 4},
  wide: {flexGrow: 1, flexShrink: 1},
  besideStepper: {marginRight: STEPPER_WIDTH - 10},
  stepper: {position: 'absolute', right: 0, bottom: 0},
}));
