import { WEEKDAYS } from '@maplehound/rules/format';
import { datePart, lastBookableDate } from '@maplehound/rules/time';
import { joinSlots } from '@maplehound/rules/walkSlots';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Card } from '../../components/Card';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { useShowToast } from '../../context/ToastHost';
import { useCity, useMe } from '../../hooks/account';
import { useSaveWalkHours, useWalkHours } from '../../hooks/availability';
import { layout } from '../../styles/layout';
import { toggleItem } from '../../utils/toggleItem';
import { WalkSlotSheet } from './WalkSlotSheet';
import { WeekdaySlotsRow } from './WeekdaySlotsRow';

/** Edits a walker's weekly slots and dates off. `draft` is null with no unsaved changes. `screenProps` go to Screen. */
export function WalkHoursEditor({ draft, setDraft, ...screenProps }) {
  const hoursQuery = useWalkHours();
  const saveHours = useSaveWalkHours();
  const city = useCity(useMe().city);
  const showToast = useShowToast();
  const [editedWeekday, setEditedWeekday] = useState(null);
  const hours = draft ?? hoursQuery.data;
  const updateDraft = (changes) => setDraft({ ...hours, ...changes });

  function addSlots(slots) {
    updateDraft({ slots: joinSlots([...hours.slots, ...slots]) });
    setEditedWeekday(null);
  }

  function saveDraft() {
    saveHours.mutate(draft, {
      onSuccess() {
        // Edits made while the request was in flight stay in the draft.
        setDraft((latestDraft) => (latestDraft === draft ? null : latestDraft));
        showToast('Your walking hours are saved.');
      },
    });
  }

  const footer = draft && (
    <>
      {saveHours.error && <Strip tone="bad">{saveHours.error.message}</Strip>}
      <View style={layout.row}>
        <Button kind="outlined" label="Undo changes" onPress={() => setDraft(null)} style={layout.fill} />
        <Button label="Save" busy={saveHours.isPending} onPress={saveDraft} style={layout.fill} />
      </View>
    </>
  );

  return (
    <Screen {...screenProps} query={hoursQuery} footer={footer}>
      {() => (
        <>
          <Strip>We match you only with walks that fit inside these hours.</Strip>
          <RowGroup title="Weekly hours">
            {WEEKDAYS.map((name, weekday) => (
              <WeekdaySlotsRow
                key={name}
                name={name}
                slots={hours.slots.filter((slot) => slot.weekday === weekday)}
                onAdd={() => setEditedWeekday(weekday)}
                onRemove={(slot) => updateDraft({ slots: hours.slots.filter((other) => other !== slot) })}
              />
            ))}
          </RowGroup>
          {city && (
            <Card title="Dates off">
              <Text variant="quiet">
                Tap a date to take it off. Walks that are already yours stay booked.
              </Text>
              <MonthCalendar
                min={datePart(city.now)}
                max={lastBookableDate(datePart(city.now))}
                getMark={(date) => (hours.datesOff.includes(date) ? 'blocked' : null)}
                onPressDay={(date) => updateDraft({ datesOff: toggleItem(hours.datesOff, date) })}
              />
            </Card>
          )}
          {editedWeekday !== null && (
            <WalkSlotSheet weekday={editedWeekday} onAdd={addSlots} onClose={() => setEditedWeekday(null)} />
          )}
        </>
      )}
    </Screen>
  );
}
