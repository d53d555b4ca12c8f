import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {scoreCode} from '@deckbuilder/core/play/pod';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {QrPicture} from '@/components/shared/QrPicture';
import {Sheet} from '@/components/shared/Sheet';
import {deckText} from './seatText';

/** Shows a deck's CRISPI score as a QR code, for other players' pod matchers. */
export function ScoreCodeButton({deck}: {deck: Deck}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="outlined"
        icon="qrcode"
        label={t('play.pod.showCode')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={deck.name} onClose={() => setOpen(false)}>
          <QrPicture text={scoreCode(deck)} label={t('play.pod.codeLabel')} maxSize={240} />
          <AppText variant="figure" centered>
            {deckText(deck)}
          </AppText>
          <AppText tone="muted" centered>
            {t('play.pod.codeHint')}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
