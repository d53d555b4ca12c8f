import type {Card, Finish} from '@deckbuilder/core/cards/card';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Segments} from '@/components/shared/Segments';
import {useCardCopies} from '@/hooks/useCardCopies';
import {CardHeading} from './CardHeading';
import {PricesTab} from './PricesTab';
import {RulesTab} from './RulesTab';
import {CopiesList} from './CopiesList';
import {Whereabouts} from './Whereabouts';

const TABS = ['edit', 'rules', 'prices', 'copies'] as const;
export type CardTab = (typeof TABS)[number];

interface Props {
  card: Card;
  finish: Finish;
  initialTab: CardTab;
  /** The stack that the page was opened from, with its form. */
  entry?: {stackId: string; form: ReactNode; onChangePrinting(name: string): void};
  /** Another printing was tapped, to be looked at. */
  onViewPrinting(card: Card): void;
}

/** Everything about a card, owned or not. */
export function CardTabs({card, finish, initialTab, entry, onViewPrinting}: Props) {
  const {t} = useTranslation();
  const [tab, setTab] = useState(initialTab);
  const copies = useCardCopies(card.name);
  return (
    <>
      <CardHeading card={card} finish={finish} onChangePrinting={entry?.onChangePrinting}>
        <Whereabouts copies={copies} />
      </CardHeading>
      <Segments
        label={t('cardPage.show')}
        options={TABS.filter(each => entry || each !== 'edit')}
        value={tab}
        labelOf={each => t(`cardPage.tabs.${each}`)}
        onChange={setTab}
      />
      {tab === 'edit' && entry?.form}
      {tab === 'rules' && <RulesTab card={card} />}
      {tab === 'prices' && (
        <PricesTab
          card={card}
          finish={finish}
          onChoosePrinting={other => other.scryfallId !== card.scryfallId && onViewPrinting(other)}
        />
      )}
      {tab === 'copies' && (
        <CopiesList
          copies={copies}
          open={entry && {stackId: entry.stackId, onPress: () => setTab('edit')}}
        />
      )}
    </>
  );
}
