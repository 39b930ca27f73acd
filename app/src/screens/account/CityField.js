import { citiesMatching } from '@maplehound/rules/names';
import { useState } from 'react';
import { View } from 'react-native';
import { PickerField } from '../../components/forms/PickerField';
import { TextBox } from '../../components/forms/TextBox';
import { LinkRow } from '../../components/LinkRow';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { useCities } from '../../hooks/account';

function CityOptions({ cities, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const matches = citiesMatching(cities, searchText);
  return (
    <>
      <TextBox
        label="Search cities"
        placeholder="Search cities"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View>
        {matches.map(({ city, province }) => (
          <LinkRow
            key={city}
            icon="map-marker-outline"
            label={`${city}, ${province}`}
            onPress={() => onSelect(city)}
          />
        ))}
      </View>
      {matches.length === 0 && <Text>We aren’t in that city yet. Choose the one nearest to you.</Text>}
    </>
  );
}

export function CityField({ form }) {
  const citiesQuery = useCities();
  return (
    <PickerField form={form} name="city" label="City" icon="chevron-down" placeholder="Choose your city">
      {(_value, selectValue) => (
        <QueryState query={citiesQuery}>
          {(cities) => <CityOptions cities={cities} onSelect={selectValue} />}
        </QueryState>
      )}
    </PickerField>
  );
}
