import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/shared/IconButton';

/** Opens the package generator for no deck in particular. */
export function PackageButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="package-variant"
      label={t('ai.package.title')}
      onPress={() => navigation.navigate('AiPackage', {})}
    />
  );
}
