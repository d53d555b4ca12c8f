import {splitStack} from '@deckbuilder/core/collection/edits';
import {placeKey} from '@deckbuilder/core/collection/entry';
import type {Stack} from '@deckbuilder/core/collection/stack';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Stepper} from '@/components/shared/Stepper';
import {useSave} from '@/hooks/useStore';
import {MoveSheet} from './MoveSheet';

export function SplitSheet({stack, onClose}: {stack: Stack; onClose(): void}) {
  const {t} = useTranslation();
  const save = useSave();
  const [count, setCount] = useState(1);
  const cards = t('cards.count', {count});
  return (
    <MoveSheet
      title={t('collection.entry.split')}
      actionFor={location =>
        location || !stack.location
          ? t('collection.select.moveTitle', {cards})
          : t('collection.select.unplace')
      }
      isAllowed={location => placeKey(location) !== placeKey(stack.location)}
      onMove={location =>
        save(tx => splitStack(tx, stack, count, location), {
          done: t('collection.select.moved', {cards}),
          undoable: true,
        })
      }
      onClose={onClose}>
      <Row>
        <Column grow>
          <AppText>{t('collection.entry.splitCount')}</AppText>
        </Column>
        <Stepper
          label={t('collection.entry.splitCount')}
          value={count}
          max={stack.quantity - 1}
          onChange={setCount}
        />
      </Row>
    </MoveSheet>
  );
}
