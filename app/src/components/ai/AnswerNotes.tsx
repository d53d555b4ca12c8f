import type {AiResult, Note} from '@deckbuilder/core/ai/job';
import {t} from 'i18next';
import {Notice, type NoticeProps} from '@/components/shared/Notice';
import {moneyText} from '@/hooks/useMoney';

function noticeFor(note: Note): NoticeProps {
  switch (note.code) {
    case 'overBudget':
      return {
        tone: 'warning',
        text: t('ai.notes.overBudget', {total: moneyText(note.cents, note.currency)}),
      };
    case 'bracketMissed':
      return {tone: 'warning', text: t('ai.notes.bracketMissed', {bracket: note.bracket})};
    case 'bracketByOwner':
      return {text: t(note.bracket === 1 ? 'ai.notes.markCasual' : 'ai.notes.markCedh')};
    case 'universe':
      return {text: t('ai.notes.universe', {name: note.name})};
    default:
      return {text: t(`ai.notes.${note.code}`, {count: note.count})};
  }
}

/** Who answered, and what could not be done. */
export function AnswerNotes({result: {notes, engine}}: {result: AiResult}) {
  return (
    <>
      {notes.map(note => (
        <Notice key={note.code} {...noticeFor(note)} />
      ))}
      <Notice icon="creation" text={t(`ai.engine.${engine}`)} />
    </>
  );
}
