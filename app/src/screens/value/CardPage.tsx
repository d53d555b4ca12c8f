import {usualFirst} from '@deckbuilder/core/cards/cardCatalog';
import {nearestFinish} from '@deckbuilder/core/cards/money';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardTabs} from '@/components/cardPage/CardTabs';
import {AddCardSheet} from '@/components/cards/AddCardSheet';
import {CardLoading} from '@/components/cards/CardLoading';
import {Button} from '@/components/shared/Button';
import {Page} from '@/components/shared/Page';
import {EmptyState, ErrorState} from '@/components/shared/States';
import {WishButton} from '@/components/wishlist/WishButton';
import {usePrintings} from '@/hooks/usePrintings';
import type {PageProps} from '@/navigation/pages';

/** Any card, owned or not. */
export function CardPage({route: {params}, navigation}: PageProps<'Card'>) {
  const {t} = useTranslation();
  const [isAdding, setAdding] = useState(false);
  // A digital printing has no price, so a paper one takes its place if there is any.
  const needsPrinting = params.card?.digital ?? true;
  const printings = usePrintings(params.name, needsPrinting);
  const usual = needsPrinting ? [...(printings.data ?? [])].sort(usualFirst)[0] : undefined;
  const card = usual ?? params.card;

  if (!card) {
    return (
      <Page>
        {printings.isPending && <CardLoading label={t('cards.printings.loading')} />}
        {printings.isError && <ErrorState error={printings.error} onRetry={printings.refetch} />}
        {printings.isSuccess && (
          <EmptyState icon="magnify-close" title={t('cardPage.missingTitle')} />
        )}
      </Page>
    );
  }
  const footer = (
    <Button
      grow
      icon="plus"
      label={t('cards.search.addTo.collection')}
      onPress={() => setAdding(true)}
    />
  );
  return (
    <Page footer={footer}>
      <CardTabs
        card={card}
        finish={nearestFinish(card, params.finish ?? 'plain')}
        initialTab={params.finish ? 'prices' : 'rules'}
        onViewPrinting={other => navigation.setParams({card: other})}
      />
      <WishButton card={card} />
      {isAdding && (
        <AddCardSheet
          target={{kind: 'collection'}}
          name={card.name}
          preselected={card}
          onClose={() => setAdding(false)}
        />
      )}
    </Page>
  );
}
