import {useState} from 'react';
import {SearchField} from '../../components/form/SearchField';
import {Screen} from '../../components/Screen';
import {cleanText} from '../../domain/text';
import type {ScreenProps} from '../../navigation/routes';
import {SearchResults} from './components/SearchResults';

export function OrderSearchScreen({navigation}: ScreenProps<'OrderSearch'>) {
  const [text, setText] = useState('');
  const query = cleanText(text);
  return (
    <Screen title="Find an order" onBack={navigation.goBack}>
      <SearchField
        autoFocus
        label="Number, name or phone"
        query={text}
        onChange={setText}
      />
      <SearchResults key={query} query={query} />
    </Screen>
  );
}
