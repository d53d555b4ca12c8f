import type {AddTarget} from '@deckbuilder/core/tray/target';
import {languageOf, type Scan} from '@deckbuilder/core/tray/trayRow';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConditionChoice, LanguageChoice, languageName} from '@/components/cards/copyChoices';
import {LocationField} from '@/components/cards/LocationField';
import {detailText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Column, Row} from '@/components/shared/Layout';

interface Props {
  target: AddTarget;
  scan: Scan;
  onChange(changes: Partial<Scan>): void;
}

/** What will be saved with a card besides its printing and finish, and a way to change it. */
export function CopyDetails({target, scan, onChange}: Props) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const language = languageOf(scan);
  const hasLocation = target.kind === 'collection';
  if (target.kind === 'deck') return null;
  if (!isOpen) {
    return (
      <Row>
        <Column grow>
          <AppText variant="label">
            {detailText(scan.condition, languageName(language), hasLocation && scan.location)}
          </AppText>
        </Column>
        <Button
          kind="plain"
          icon="pencil"
          label={t('scanner.confirm.change')}
          onPress={() => setOpen(true)}
        />
      </Row>
    );
  }
  return (
    <>
      <ConditionChoice value={scan.condition} onChange={condition => onChange({condition})} />
      <LanguageChoice value={language} onChange={code => onChange({language: code})} />
      {hasLocation && (
        <LocationField value={scan.location} onChange={location => onChange({location})} />
      )}
    </>
  );
}
