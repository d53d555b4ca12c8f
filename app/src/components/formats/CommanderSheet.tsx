import {type Card, typeLineOf} from '@deckbuilder/core/cards/card';
import {canLead, canPair} from '@deckbuilder/core/deckRules/commanders';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardLine} from '@/components/cards/CardLine';
import {Button} from '@/components/shared/Button';
import {Sheet} from '@/components/shared/Sheet';

interface Props {
  /** The list's cards, likeliest commander first. */
  candidates: Card[];
  onChoose(commanders: Card[]): void;
  onClose(): void;
}

/** Asks who leads a list that does not say, and then for a partner if the list holds one. */
export function CommanderSheet({candidates, onChoose, onClose}: Props) {
  const {t} = useTranslation();
  const [leader, setLeader] = useState<Card>();
  const partnersOf = (card: Card) =>
    candidates.filter(other => other !== card && canPair(card, other));

  function pick(card: Card) {
    if (leader) onChoose([leader, card]);
    else if (partnersOf(card).length > 0) setLeader(card);
    else onChoose([card]);
  }

  const title = leader
    ? t('formats.commander.partnerTitle', {name: leader.name})
    : t('formats.commander.title');
  return (
    <Sheet title={title} onClose={onClose}>
      {(leader ? partnersOf(leader) : candidates.filter(canLead)).map(card => (
        <CardLine
          key={card.oracleId}
          card={card}
          name={card.name}
          detail={typeLineOf(card)}
          onPress={() => pick(card)}
        />
      ))}
      <Button
        kind="outlined"
        label={t(leader ? 'formats.commander.noPartner' : 'formats.commander.none')}
        onPress={() => onChoose(leader ? [leader] : [])}
      />
    </Sheet>
  );
}
