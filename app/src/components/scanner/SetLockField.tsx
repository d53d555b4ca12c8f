import {foldText} from '@deckbuilder/core/cards/names';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {detailText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Chip, ChipRow} from '@/components/shared/Chip';
import {Column} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {SearchField} from '@/components/shared/SearchField';
import {useServices} from '@/context/services';
import {describeError} from '@/locale/describeError';

const MAX_SUGGESTIONS = 5;

/** `value` is a set code, or empty for no lock. */
export function SetLockField({value, onChange}: {value: string; onChange(code: string): void}) {
  const {t} = useTranslation();
  const {cards} = useServices();
  const [text, setText] = useState('');
  const sets = useQuery({queryKey: ['sets'], queryFn: ({signal}) => cards.sets({signal})});
  const wanted = foldText(text.trim());
  const paper = (sets.data ?? []).filter(set => !set.digital);
  const matches = [
    ...paper.filter(set => set.code === wanted),
    ...paper.filter(set => wanted && set.code !== wanted && foldText(set.name).includes(wanted)),
  ];
  const labelOf = (code: string) =>
    detailText(code.toUpperCase(), paper.find(set => set.code === code)?.name);

  return (
    <Column gap={4}>
      <AppText variant="label">{t('scanner.run.setLock')}</AppText>
      <AppText variant="caption">{t('scanner.run.setLockHint')}</AppText>
      {value ? (
        <Notice
          icon="lock"
          text={labelOf(value)}
          action={{label: t('scanner.run.unlock'), onPress: () => onChange('')}}
        />
      ) : (
        <>
          <SearchField label={t('scanner.run.setField')} value={text} onChangeText={setText} />
          <ChipRow>
            {matches.slice(0, MAX_SUGGESTIONS).map(({code}) => (
              <Chip key={code} label={labelOf(code)} onPress={() => onChange(code)} />
            ))}
          </ChipRow>
          {sets.isSuccess && wanted !== '' && matches.length === 0 && (
            <AppText variant="caption">{t('scanner.run.noSet')}</AppText>
          )}
          {sets.isError && (
            <Notice
              tone="warning"
              text={describeError(sets.error)}
              action={{label: t('common.retry'), onPress: () => void sets.refetch()}}
            />
          )}
        </>
      )}
    </Column>
  );
}
