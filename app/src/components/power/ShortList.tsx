import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';

const FIRST_ITEMS = 5;
const MORE_ITEMS = 15;

/** The first few items of a list inside a panel, and more on request. */
export function ShortList<T>({items, render}: {items: readonly T[]; render(item: T): ReactNode}) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(FIRST_ITEMS);
  return (
    <>
      {items.slice(0, shown).map(render)}
      {items.length > shown && (
        <Button
          kind="plain"
          label={t('power.showMore', {count: items.length - shown})}
          onPress={() => setShown(shown + MORE_ITEMS)}
        />
      )}
    </>
  );
}
