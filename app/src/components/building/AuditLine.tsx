import type {Deck, DeckItem} from '@deckbuilder/core/deckRules/deck';
import {leadsFor} from '@deckbuilder/core/insights/audit';
import {useTranslation} from 'react-i18next';
import {CardLine} from '@/components/cards/CardLine';
import {GameChangerBadge} from '@/components/cards/cardTags';
import {countedName} from '@/components/cards/countedName';
import {detailText, printingText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {useServices} from '@/context/services';
import {useRows, useStacks} from '@/hooks/useStore';

interface Props extends DeckItem {
  deck: Deck;
  isMissing: boolean;
}

/** A missing or an extra card, with the other decks and the locations that have it. */
export function AuditLine({row, card, deck, isMissing}: Props) {
  const {t} = useTranslation();
  const records = {stacks: useStacks(), decks: useRows('decks')};
  const {heldIn, listedIn, locations} = leadsFor(useServices().store, records, deck, row);
  const lead = (kind: 'heldIn' | 'listedIn' | 'freeIn', names: string[]) =>
    names.length > 0 && t(`building.audit.${kind}`, {names: names.join(', ')});
  const leads = detailText(
    lead('heldIn', heldIn),
    isMissing &&
      locations.length > 0 &&
      (lead('freeIn', locations.filter(Boolean)) || t('building.audit.free')),
    lead('listedIn', listedIn),
  );
  return (
    <CardLine card={card} name={countedName(row, row.qty)} detail={printingText(row)}>
      <GameChangerBadge card={card} />
      {(leads !== '' || isMissing) && (
        <AppText variant="caption" tone={leads ? 'accent' : undefined}>
          {leads || t('building.audit.noLead')}
        </AppText>
      )}
    </CardLine>
  );
}
