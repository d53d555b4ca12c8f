import type {CountedRole, RoleCount} from '@deckbuilder/core/scoring/roleCounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Row} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {Touchable} from '@/components/shared/Touchable';
import {CardListSheet, listedLines} from './CardListSheet';

const levelOf = ({count, least, most}: RoleCount) =>
  count < least ? 'few' : count > most ? 'many' : 'usual';

/** Ramp, draw, removal and sweepers against what most decks hold. Tapping one lists its cards. */
export function RolesPanel({counts}: {counts: RoleCount[]}) {
  const {t} = useTranslation();
  const [opened, setOpened] = useState<CountedRole>();
  const listed = counts.find(({role}) => role === opened);
  return (
    <Panel>
      <Row wrap gap={4} style={styles.row}>
        {counts.map(counted => {
          const {role, count, least, most} = counted;
          const level = levelOf(counted);
          const [name, range] = [
            t(`decks.groups.${role}`),
            t(`decks.roles.${level}`, {least, most}),
          ];
          return (
            <Touchable
              key={role}
              aria-label={t('decks.roles.label', {name, held: count, range})}
              onPress={() => setOpened(role)}
              style={styles.role}>
              <AppText variant="figure" centered tone={level === 'few' ? 'warning' : undefined}>
                {count}
              </AppText>
              <AppText variant="label" centered>
                {name}
              </AppText>
              <AppText variant="caption" centered tone={level === 'few' ? 'warning' : 'muted'}>
                {range}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      <AppText variant="caption" centered>
        {t('decks.roles.note')}
      </AppText>
      {listed && (
        <CardListSheet
          title={t(`decks.groups.${listed.role}`)}
          cards={listedLines(listed.lines)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'flex-start'}, role: {flexGrow: 1}});
