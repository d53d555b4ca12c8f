import {StyleSheet} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {useMoney} from '@/hooks/useMoney';

interface Props {
  /** In the user's currency. Null is "No price". */
  cents: number | null;
  variant?: 'figure' | 'strong' | 'label' | 'caption';
}

export function Amount({cents, variant = 'label'}: Props) {
  const {money} = useMoney();
  return (
    <AppText variant={variant} tone={cents === null ? 'muted' : 'money'} style={styles.figures}>
      {money(cents)}
    </AppText>
  );
}

const styles = StyleSheet.create({figures: {fontVariant: ['tabular-nums']}});
