import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryDatePicker } from './EntryDatePicker';
import type { LogEntryRead } from '../../api/generated';
import { createEditableFood, isWeighedEntry } from '../../domain/foods';
import { useFoodsById } from '../../hooks/foods/useCachedFoods';
import type { EntryEdit } from '../../hooks/log/useLogActions';
import { useUndoableActions } from '../../hooks/log/useUndoableActions';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useSingleFlight } from '../../hooks/shared/useSingleFlight';
import { FoodHeading } from '../shared/FoodHeading';
import { MealSelect } from '../shared/MealSelect';
import { PortionForm } from '../shared/PortionForm';
import { QuickAddForm } from '../shared/QuickAddForm';
import { Button } from '../ui/Button';
import { ChipSurface } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

type Props = { entry: LogEntryRead; onClose: () => void };

function EntrySheetContent({ entry, onClose }: Props): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const { formatDate } = useFormatter();
  const { editEntryWithUndo, deleteEntryWithUndo } = useUndoableActions();
  const runWrite = useSingleFlight();
  const foodsById = useFoodsById();
  const [meal, setMeal] = useState(entry.meal);
  const [date, setDate] = useState(entry.date);

  async function saveEntry(contentEdit: EntryEdit): Promise<void> {
    // Unchanged fields are not sent, so they cannot overwrite an edit from another phone.
    const edit = {
      ...(!isEqual({ ...entry, ...contentEdit }, entry) && contentEdit),
      ...(meal !== entry.meal && { meal }),
      ...(date !== entry.date && { date }),
    };
    if (!isEmpty(edit)) await editEntryWithUndo(entry, edit);
    onClose();
  }

  const slotRow = (
    <Row gap="sm">
      <MealSelect value={meal} onChange={setMeal} />
      <EntryDatePicker
        date={date}
        onSelect={setDate}
        renderButton={(openPicker) => (
          <Touchable aria-label={t('entry.date', { date: formatDate(date, 'long') })} onPress={openPicker}>
            <ChipSurface label={formatDate(date, 'short')} trailingIcon="chevron-down" />
          </Touchable>
        )}
      />
    </Row>
  );
  const deleteButton = (
    <Button
      variant="danger"
      label={t('common:delete')}
      onPress={() => runWrite(() => deleteEntryWithUndo(entry).then(onClose))}
    />
  );
  const formProps = { submitLabel: t('common:save'), onSubmit: saveEntry };

  if (!isWeighedEntry(entry)) {
    return (
      <>
        {slotRow}
        <QuickAddForm entry={entry} {...formProps}>
          {deleteButton}
        </QuickAddForm>
      </>
    );
  }
  const food = createEditableFood(entry, foodsById.get(entry.foodId ?? ''));
  return (
    <>
      <FoodHeading food={food} />
      {slotRow}
      <PortionForm
        food={food}
        initialAmount={{ grams: entry.grams, portion: entry.portion }}
        date={date}
        {...formProps}
      >
        {deleteButton}
      </PortionForm>
    </>
  );
}

/** Edits, moves or deletes an entry. */
export function EntrySheet(props: Props): ReactNode {
  const { getName } = useFormatter();
  return (
    <Sheet isTitleHidden={isWeighedEntry(props.entry)} title={getName(props.entry)} onClose={props.onClose}>
      <EntrySheetContent {...props} />
    </Sheet>
  );
}
