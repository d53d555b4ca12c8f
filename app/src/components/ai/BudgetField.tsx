import {useTranslation} from 'react-i18next';
import {Field} from '@/components/shared/Field';
import {useMoney} from '@/hooks/useMoney';

interface Props {
  kind: 'cap' | 'target';
  value: string;
  isWrong: boolean;
  onChangeText(text: string): void;
}

export function BudgetField({kind, isWrong, ...input}: Props) {
  const {t} = useTranslation();
  const {currency} = useMoney();
  return (
    <Field
      {...input}
      label={t(`ai.budget.${kind}`, {currency: currency.toUpperCase()})}
      hint={t(`ai.budget.${kind}Hint`)}
      error={isWrong ? t('ai.budget.wrong') : undefined}
      inputMode="decimal"
    />
  );
}
