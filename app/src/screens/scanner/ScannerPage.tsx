import {CARD_SHAPE} from '@deckbuilder/core/tracking/guide';
import {isAudit} from '@deckbuilder/core/tray/target';
import type {Scan, TrayRow} from '@deckbuilder/core/tray/trayRow';
import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LastSaved} from '@/components/scanner/LastSaved';
import {PhotoReviewSheet} from '@/components/scanner/PhotoReviewSheet';
import {PhotoSheet} from '@/components/scanner/PhotoSheet';
import {RunSheet} from '@/components/scanner/RunSheet';
import {ScanHeader} from '@/components/scanner/ScanHeader';
import {ScanSheet} from '@/components/scanner/ScanSheet';
import {ScanToolbar} from '@/components/scanner/ScanToolbar';
import {TrayNews} from '@/components/scanner/TrayNews';
import {TrayPanel} from '@/components/scanner/TrayPanel';
import {TrayReview} from '@/components/scanner/TrayReview';
import {Viewfinder} from '@/components/scanner/Viewfinder';
import {Button} from '@/components/shared/Button';
import {Notice} from '@/components/shared/Notice';
import {ErrorState} from '@/components/shared/States';
import {useScanner} from '@/hooks/scanner/useScanner';
import {useCatchUp, useTrayContents} from '@/hooks/scanner/useTray';
import type {PageProps} from '@/navigation/pages';
import {keepAwake} from '@/services/keepAwake';
import {showError} from '@/services/toast';
import {defineLook} from '@/theme/look';
import {CAMERA} from '@/theme/palette';
import {SchemeScope} from '@/theme/SchemeScope';

const GUIDE_COLORS: Partial<Record<string, string>> = {
  reading: CAMERA.reading,
  behind: CAMERA.reading,
  photo: CAMERA.reading,
  counted: CAMERA.found,
};

function Scanner({route, navigation}: PageProps<'Scanner'>) {
  const {target} = route.params;
  const {t} = useTranslation();
  const styles = useLook();
  const {top, bottom} = useSafeAreaInsets();
  const [sheet, setSheet] = useState<'settings' | 'photo'>();
  const [opened, setOpened] = useState<TrayRow>();
  const [isReviewing, setReviewing] = useState(false);
  const scanner = useScanner(target, isReviewing || !!sheet || !!opened);
  const {tray, isBulk, state, reader, offered} = scanner;
  useFocusEffect(keepAwake);
  const lookups = useCatchUp(target);
  const showsTray = useTrayContents(tray).rows.length > 0 || isBulk || isReviewing;
  const search = () => navigation.navigate('ScanSearch', {target});
  const closeSheet = () => setSheet(undefined);

  async function settle(id: string, {card, finish, standing, condition, location, language}: Scan) {
    if (card)
      await tray
        .change([id], {card, finish, standing, condition, location, language})
        .catch(showError);
    setOpened(undefined);
  }

  function body() {
    if (isReviewing) {
      return <TrayReview tray={tray} onOpenRow={setOpened} onClose={() => setReviewing(false)} />;
    }
    if (reader.error) return <ErrorState error={reader.error} onRetry={reader.retry} />;
    return (
      <Viewfinder
        shape={CARD_SHAPE}
        color={GUIDE_COLORS[state] ?? CAMERA.searching}
        status={t(`scanner.states.${state}`)}
        hint={scanner.isBlurred ? t('scanner.blurred') : undefined}
        pause={scanner.pause}
        isOff={scanner.isCameraLent}
        onFrame={scanner.onFrame}
        fallback={
          <>
            <Button kind="outlined" icon="magnify" label={t('scanner.manual')} onPress={search} />
            {state === 'photo' && <Notice icon="image-search" text={t('scanner.states.photo')} />}
          </>
        }>
        <TrayNews tray={tray} lookups={lookups} unread={scanner.unread} />
      </Viewfinder>
    );
  }

  return (
    <View style={[styles.page, {paddingTop: top}]}>
      <ScanHeader target={target} tray={tray} onClose={navigation.goBack} />
      <View style={styles.body}>{body()}</View>
      <View style={[styles.dock, {paddingBottom: bottom}]}>
        {!isReviewing && (
          <ScanToolbar
            hasModes={!isAudit(target)}
            onSettings={() => setSheet('settings')}
            onPhoto={() => setSheet('photo')}
            onSearch={search}
          />
        )}
        {showsTray ? (
          <TrayPanel
            tray={tray}
            isBulk={isBulk}
            isReviewing={isReviewing}
            onOpenRow={setOpened}
            onReview={() => setReviewing(!isReviewing)}
            onUndo={scanner.undoInTray}
            onDone={async () =>
              (isAudit(target) || (await scanner.saveTray())) && navigation.goBack()
            }
          />
        ) : (
          <LastSaved scan={scanner.lastSaved} onUndo={scanner.undoLastSaved} />
        )}
      </View>
      {sheet === 'settings' && <RunSheet target={target} tray={tray} onClose={closeSheet} />}
      {sheet === 'photo' && (
        <PhotoSheet isBulk={isBulk} onChoose={scanner.scanPhoto} onClose={closeSheet} />
      )}
      {scanner.photoReview && <PhotoReviewSheet review={scanner.photoReview} />}
      {opened && (
        <ScanSheet
          target={target}
          scan={opened}
          confirmLabel={t('common.save')}
          onConfirm={scan => settle(opened.id, scan)}
          onClose={() => setOpened(undefined)}
        />
      )}
      {offered && !opened && !sheet && (
        <ScanSheet
          key={offered.key}
          target={target}
          scan={offered.scan}
          confirmLabel={t(
            isBulk ? 'scanner.confirm.addToTray' : `cards.search.addTo.${target.kind}`,
          )}
          onConfirm={scanner.accept}
          onScanAgain={scanner.scanAgain}
          onClose={scanner.closeOffer}
        />
      )}
    </View>
  );
}

export function ScannerPage(props: PageProps<'Scanner'>) {
  return (
    <SchemeScope appearance="dark" isCovered={!useIsFocused()}>
      <Scanner {...props} />
    </SchemeScope>
  );
}

const useLook = defineLook(palette => ({
  page: {flex: 1, backgroundColor: palette.page},
  body: {flex: 1},
  dock: {borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.surface},
}));
