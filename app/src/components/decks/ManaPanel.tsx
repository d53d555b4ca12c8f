import type {ColorBalance} from '@deckbuilder/core/deckRules/manaBalance';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ManaPips} from '@/components/cards/ManaPips';
import {detailText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {Panel} from '@/components/shared/Panel';
import {Touchable} from '@/components/shared/Touchable';
import {defineLook} from '@/theme/look';
import {MANA_FILLS} from '@/theme/palette';
import {CardListSheet, listedLines} from './CardListSheet';
import {colorText, percentText} from './deckText';

function ShareBar({label, share, fill}: {label: string; share: number; fill: string}) {
  const styles = useLook();
  return (
    <Row>
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.track}>
        {share > 0 && (
          <View style={[styles.fill, {width: `${share * 100}%`, backgroundColor: fill}]} />
        )}
      </View>
      <AppText variant="caption" tone="text" style={styles.percent}>
        {percentText(share)}
      </AppText>
    </Row>
  );
}

function ColorBlock({color, onPress}: {color: ColorBalance; onPress(): void}) {
  const {t} = useTranslation();
  const styles = useLook();
  const {kind, onTime, shortBy} = color;
  // Rounded down, so that a colour which is short never shows the figure that it fell short of.
  const chance =
    onTime === null
      ? t('decks.mana.neverNeeded')
      : t('decks.mana.onTime', {percent: `${Math.floor(onTime * 100 + 1e-6)}%`});
  return (
    <Column>
      <Touchable onPress={onPress}>
        <Column gap={4}>
          <Row wrap>
            <ManaPips symbols={[kind]} />
            <AppText variant="label" style={styles.name}>
              {colorText(kind)}
            </AppText>
            <AppText variant="small" tone={shortBy > 0 ? 'warning' : 'muted'}>
              {detailText(t('decks.mana.sourceCount', {count: color.sources}), chance)}
            </AppText>
          </Row>
          <ShareBar
            label={t('decks.mana.symbols')}
            share={color.symbolShare}
            fill={MANA_FILLS[kind]}
          />
          <ShareBar
            label={t('decks.mana.sources')}
            share={color.sourceShare}
            fill={MANA_FILLS[kind]}
          />
        </Column>
      </Touchable>
      {shortBy > 0 && (
        <Notice
          tone="warning"
          text={t('decks.mana.short', {color: colorText(kind), count: shortBy})}
        />
      )}
    </Column>
  );
}

/** Each colour's share of the mana symbols against its share of the sources. */
export function ManaPanel({balance}: {balance: ColorBalance[]}) {
  const {t} = useTranslation();
  const [opened, setOpened] = useState<ColorBalance>();
  return (
    <Panel title={t('decks.mana.title')}>
      <Column gap={16}>
        {balance.map(color => (
          <ColorBlock key={color.kind} color={color} onPress={() => setOpened(color)} />
        ))}
      </Column>
      <AppText variant="caption">{t('decks.mana.note')}</AppText>
      {opened && (
        <CardListSheet
          title={t('decks.mana.listTitle', {color: colorText(opened.kind)})}
          cards={listedLines(opened.sourceLines)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Panel>
  );
}

const useLook = defineLook(palette => ({
  name: {flexGrow: 1},
  label: {minWidth: 56},
  percent: {minWidth: 36, textAlign: 'right', fontVariant: ['tabular-nums']},
  track: {flex: 1, height: 14, borderRadius: 7, backgroundColor: palette.well},
  fill: {height: 14, borderRadius: 7, borderWidth: 1, borderColor: palette.faint},
}));
