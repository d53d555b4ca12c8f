import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {ProgressBar} from '@/components/shared/ProgressBar';
import {Sheet} from '@/components/shared/Sheet';
import type {PhotoReview} from '@/hooks/scanner/usePhotoScan';
import {OutlinedPhoto} from './OutlinedPhoto';

const GUTTERS_PT = 32;
/** Leaves the buttons in view under a tall photo. */
const MOST_HEIGHT_SHARE = 0.45;
const ENLARGEMENT = 2.5;

export function PhotoReviewSheet({review}: {review: PhotoReview}) {
  const {uri, width, height, share, readings, end} = review;
  const {t} = useTranslation();
  const window = useWindowDimensions();
  const [isEnlarged, setEnlarged] = useState(false);
  const fitted = Math.min(
    window.width - GUTTERS_PT,
    (MOST_HEIGHT_SHARE * window.height * width) / height,
  );
  const count = readings?.length ?? 0;
  const unsure = readings?.filter(reading => !reading.nameSure).length ?? 0;

  return (
    <Sheet
      title={readings ? t('photoReview.found', {count}) : t('photoReview.reading')}
      onClose={() => end(false)}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.photo}>
        <OutlinedPhoto
          {...{uri, width, height, readings}}
          label={readings ? t('photoReview.outlined', {count}) : t('photoReview.picture')}
          shownWidth={fitted * (isEnlarged ? ENLARGEMENT : 1)}
        />
      </ScrollView>
      {readings ? (
        <>
          <AppText variant="small" tone="muted">
            {t('photoReview.missed')}
            {unsure > 0 && ` ${t('photoReview.unsure', {count: unsure})}`}
          </AppText>
          <Button
            kind="outlined"
            icon={isEnlarged ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={t(isEnlarged ? 'photoReview.shrink' : 'photoReview.enlarge')}
            onPress={() => setEnlarged(!isEnlarged)}
          />
          <Button label={t('photoReview.add', {count})} onPress={() => end(true)} />
        </>
      ) : (
        <>
          <ProgressBar label={t('photoReview.reading')} share={share} />
          <AppText variant="small" tone="muted">
            {t('photoReview.wait')}
          </AppText>
          <Button kind="outlined" label={t('common.cancel')} onPress={() => end(false)} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: {flexGrow: 1, justifyContent: 'center'},
});
