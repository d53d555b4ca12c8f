import {type AiResult, isEmptyResult, type Note} from '@deckbuilder/core/ai/job';
import {t} from 'i18next';
import {Notice, type NoticeProps} from '@/components/shared/Notice';
import {moneyText} from '@/hooks/useMoney';

function noticeFor(note: Note, engine: AiResult['engine']): NoticeProps {
  switch (note.code) {
    case 'overBudget':
      return {
        tone: 'warning',
        text: t('ai.notes.overBudget', {total: moneyText(note.cents, note.currency)}),
      };
    case 'bracketMissed':
    case 'commanderBracket':
    case 'fewGameChangers':
      return {tone: 'warning', text: t(`ai.notes.${note.code}`, {bracket: note.bracket})};
    case 'unknownWords':
      return {tone: 'warning', text: t(`ai.notes.unknownWords.${engine}`, {words: note.words})};
    case 'bracketByOwner':
      return {text: t(note.bracket === 1 ? 'ai.notes.markCasual' : 'ai.notes.markCedh')};
    case 'universe':
      return {text: t('ai.notes.universe', {name: note.name})};
    default:
      return {text: t(`ai.notes.${note.code}`, {count: note.count})};
  }
}

/** Who answered, and what could not be done. */
export function AnswerNotes({result}: {result: AiResult}) {
  const {notes, engine} = result;
  return (
    <>
      {notes.map(note => (
        <Notice key={note.code} {...noticeFor(note, engine)} />
      ))}
      {isEmptyResult(result) && <Notice text={t('ai.notCounted')} />}
      <Notice icon="creation" text={t(`ai.engine.${engine}`)} />
    </>
  );
}
