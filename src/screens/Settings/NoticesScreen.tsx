import { FlatList, StyleSheet } from 'react-native';
import notices from '../../assets/notices.json';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { Card } from '../../components/ui/Card';
import { Type } from '../../components/ui/Type';
import { useContentFrame } from '../../hooks/useContentFrame';
import type { StackScreenProps } from '../../navigations/routes';
import { SPACE } from '../../theme';

/** Licences come broken into lines for a terminal. */
const unwrapped = (text: string) => text.replace(/(\S)\n *(?=\S)/g, '$1 ');

export function NoticesScreen({ navigation }: StackScreenProps<'Notices'>) {
  const { margin, bottom } = useContentFrame();
  return (
    <Screen>
      <Header title="Notices" onBack={navigation.goBack} />
      <FlatList
        data={notices}
        tabIndex={0}
        initialNumToRender={4}
        contentContainerStyle={{
          paddingHorizontal: margin,
          paddingBottom: bottom,
        }}
        renderItem={({ item }) => (
          <Card style={styles.notice}>
            <Type role="heading" variant="item">
              {item.names.join(', ')}
            </Type>
            <Type variant="detail" tone="softInk">
              {unwrapped(item.text)}
            </Type>
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACE.s, marginBottom: SPACE.m, padding: SPACE.l },
});
