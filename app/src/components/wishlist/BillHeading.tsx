import type {DeckCard} from '@deckbuilder/core/deckRules/deck';
import type {Bill} from '@deckbuilder/core/decks/ownership';
import {writeMoxfieldDeck} from '@deckbuilder/core/formats/writeDeckText';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/cards/Amount';
import {detailText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {IconButton} from '@/components/shared/IconButton';
import {Column, Row} from '@/components/shared/Layout';
import {copyText} from '@/services/clipboard';
import {shareText} from '@/services/sharing';
import {showError, showToast} from '@/services/toast';

/** What some cards would cost, with buttons that copy or share their list. */
export function BillHeading({bill, rows}: {bill: Bill; rows: readonly DeckCard[]}) {
  const {t} = useTranslation();
  const sayCopied = () => showToast({text: t('wishlist.copied'), tone: 'money'});
  const copy = () => copyText(writeMoxfieldDeck(rows)).then(sayCopied, showError);
  const share = () =>
    shareText(writeMoxfieldDeck(rows)).then(how => how === 'copied' && sayCopied(), showError);
  const isEmpty = rows.length === 0;
  return (
    <Row gap={0}>
      <Column grow gap={0} testID="bill">
        <Amount variant="figure" cents={bill.cents} />
        <AppText variant="small" tone="muted">
          {detailText(
            t('cards.count', {count: bill.copies}),
            bill.unpriced > 0 && t('wishlist.unpriced', {count: bill.unpriced}),
          )}
        </AppText>
      </Column>
      <IconButton
        icon="content-copy"
        label={t('wishlist.copy')}
        disabled={isEmpty}
        onPress={copy}
      />
      <IconButton
        icon="share-variant"
        label={t('wishlist.share')}
        disabled={isEmpty}
        onPress={share}
      />
    </Row>
  );
}
