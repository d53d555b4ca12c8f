import {SCAN_MODES, scanModeSlot} from '@deckbuilder/core/tray/scanSettings';
import {useTranslation} from 'react-i18next';
import {detailText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Glyph} from '@/components/shared/Glyph';
import {IconButton} from '@/components/shared/IconButton';
import {Row} from '@/components/shared/Layout';
import {Segments} from '@/components/shared/Segments';
import {Touchable} from '@/components/shared/Touchable';
import {useRun} from '@/hooks/scanner/useRun';
import {useSlot} from '@/hooks/useStore';
import {defineLook, usePalette} from '@/theme/look';
import {finishText} from './RunSheet';

interface Props {
  /** False where only bulk mode makes sense. */
  hasModes: boolean;
  onSettings(): void;
  onPhoto(): void;
  onSearch(): void;
}

export function ScanToolbar({hasModes, onSettings, onPhoto, onSearch}: Props) {
  const {t} = useTranslation();
  const styles = useLook();
  const {text} = usePalette();
  const [mode, setMode] = useSlot(scanModeSlot);
  const [{condition, finish, location, setLock}] = useRun();
  const summary = detailText(setLock.toUpperCase(), condition, finishText(finish), location);
  return (
    <Row gap={4} style={styles.bar}>
      {hasModes && (
        <Segments
          label={t('scanner.mode')}
          options={SCAN_MODES}
          value={mode}
          labelOf={option => t(`scanner.modes.${option}`)}
          onChange={setMode}
        />
      )}
      <Touchable
        aria-label={t('scanner.run.button', {summary})}
        onPress={onSettings}
        style={styles.settings}>
        <Glyph name={setLock ? 'lock' : 'tune-variant'} size={18} color={text} />
        <AppText variant="caption" tone="text" numberOfLines={1} style={styles.summary}>
          {summary}
        </AppText>
      </Touchable>
      <IconButton
        icon="camera-image"
        color={text}
        label={t('scanner.photo.title')}
        onPress={onPhoto}
      />
      <IconButton icon="magnify" color={text} label={t('scanner.search')} onPress={onSearch} />
    </Row>
  );
}

const useLook = defineLook(palette => ({
  bar: {paddingLeft: 12, paddingRight: 6, paddingTop: 8},
  settings: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: 4,
    paddingHorizontal: 10,
    borderRadius: 8,
    backgroundColor: palette.well,
  },
  summary: {flex: 1, fontWeight: '600'},
}));
