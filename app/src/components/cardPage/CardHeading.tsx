import {type Card, type Finish, FINISHES, typeLineOf} from '@deckbuilder/core/cards/card';
import {priceOf} from '@deckbuilder/core/cards/money';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Amount} from '@/components/cards/Amount';
import {CardPicture} from '@/components/cards/CardPicture';
import {GameChangerBadge} from '@/components/cards/cardTags';
import {ManaCost} from '@/components/cards/ManaPips';
import {detailText, printingText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Column, Row} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {Touchable} from '@/components/shared/Touchable';
import {useMoney} from '@/hooks/useMoney';
import {defineLook} from '@/theme/look';

interface Props {
  card: Card;
  finish: Finish;
  onChangePrinting?(name: string): void;
  /** Shown under the picture. */
  children: ReactNode;
}

/** The picture, the printing and its prices. The price of `finish` is marked. */
export function CardHeading({card, finish, onChangePrinting, children}: Props) {
  const {t} = useTranslation();
  const styles = useLook();
  const {currency} = useMoney();
  const [showsBack, setShowsBack] = useState(false);
  const [isLarge, setLarge] = useState(false);
  const priced = FINISHES.filter(
    each =>
      each === finish || card.finishes.includes(each) || priceOf(card, each, currency) !== null,
  );
  return (
    <Panel>
      <Row wrap gap={16} style={styles.top}>
        <Touchable
          aria-label={t('cards.picture', {name: card.name})}
          aria-expanded={isLarge}
          onPress={() => setLarge(!isLarge)}>
          <CardPicture
            card={card}
            back={showsBack && !!card.backImageUrl}
            width={isLarge ? 288 : 136}
          />
        </Touchable>
        <Column gap={4} style={styles.words}>
          <AppText variant="heading">{card.name}</AppText>
          <ManaCost card={card} />
          <AppText variant="small" tone="muted">
            {typeLineOf(card)}
          </AppText>
          <AppText variant="small">{detailText(card.setName, printingText(card))}</AppText>
          <GameChangerBadge card={card} />
          {onChangePrinting && (
            <Button
              kind="plain"
              style={styles.link}
              label={t('collection.entry.changePrinting')}
              onPress={() => onChangePrinting(card.name)}
            />
          )}
          {card.backImageUrl ? (
            <Button
              kind="plain"
              style={styles.link}
              label={t('collection.entry.flip')}
              onPress={() => setShowsBack(!showsBack)}
            />
          ) : null}
        </Column>
      </Row>
      {children}
      <Row wrap>
        {priced.map(each => (
          <View key={each} accessible style={[styles.price, each === finish && styles.used]}>
            <AppText variant="overline">{t(`cards.finishes.${each}`)}</AppText>
            <Amount variant="figure" cents={priceOf(card, each, currency)} />
          </View>
        ))}
      </Row>
      <AppText variant="caption">
        {t('collection.entry.priceDate', {date: new Date(card.fetchedAt)})}
      </AppText>
    </Panel>
  );
}

const useLook = defineLook(palette => ({
  top: {alignItems: 'flex-start', justifyContent: 'center'},
  words: {flex: 1, minWidth: 140, alignItems: 'flex-start'},
  link: {paddingHorizontal: 0},
  price: {
    flexGrow: 1,
    minWidth: 120,
    padding: 10,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.border,
  },
  used: {borderColor: palette.money, backgroundColor: palette.moneyWash},
}));
