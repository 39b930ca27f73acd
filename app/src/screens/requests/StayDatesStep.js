import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { TimeField } from '../../components/forms/TimeField';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { OpenDatesCalendar } from './OpenDatesCalendar';
import { setStayDates } from './staySelection';

export function StayDatesStep({ form, sitter, openDatesQuery }) {
  const values = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });

  return (
    <QueryState query={openDatesQuery}>
      {(openDates) => (
        <>
          <OpenDatesCalendar
            sitter={sitter}
            openDates={openDates}
            selection={values}
            fieldError={(errors.startDate ?? errors.endDate)?.message}
            onChangeDates={(dates) => setStayDates(form, dates)}
          />
          <Card>
            <View style={styles.times}>
              <View style={layout.fill}>
                <TimeField form={form} name="startTime" label="Drop-off time" />
              </View>
              <View style={layout.fill}>
                <TimeField form={form} name="endTime" label="Pick-up time" />
              </View>
            </View>
            <Text variant="quiet">Times are local to {sitter.city}.</Text>
          </Card>
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ times: { flexDirection: 'row', gap: space.m } });
