import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { version } from '../../../package.json';
import { SortSheet } from '../../components/comic/SortSheet';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Type } from '../../components/ui/Type';
import { useLaunched } from '../../contexts/launched';
import { useContentFrame } from '../../hooks/useContentFrame';
import { useSheet } from '../../hooks/useSheet';
import { sortLabel } from '../../rules/labels';
import { RADIUS, SPACE } from '../../theme';
import { StorageRows } from './StorageRows';

const PRIVACY = [
  'Panelloft has no account, makes no network calls and collects nothing. Your comics and your progress stay on this tablet.',
  'The library is left out of cloud backups. Uninstalling Panelloft removes the library, but never the files that you imported it from.',
];

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <Type
        role="heading"
        variant="control"
        tone="softInk"
        style={styles.title}
      >
        {title}
      </Type>
      <Card style={styles.group}>{children}</Card>
    </>
  );
}

export function SettingsScreen() {
  const { librarySort: key, sortAscending: ascending } = useStore(
    useLaunched().appSettings,
  );
  const navigation = useNavigation();
  const { margin, bottom } = useContentFrame();
  const sorting = useSheet();
  const sort = { key, ascending };
  const onward = <Icon name="chevron-forward" tone="softInk" />;
  return (
    <Screen>
      <Header title="Settings" />
      <ScrollView
        contentContainerStyle={{
          paddingHorizontal: margin,
          paddingBottom: bottom,
        }}
      >
        <Section title="Library">
          <Row
            icon="swap-vertical"
            label="Default sort"
            subtitle={sortLabel(sort)}
            trailing={onward}
            onPress={() => sorting.open()}
          />
        </Section>
        <Section title="Storage">
          <StorageRows />
        </Section>
        <Section title="Privacy">
          {PRIVACY.map(paragraph => (
            <Type key={paragraph} style={styles.paragraph}>
              {paragraph}
            </Type>
          ))}
        </Section>
        <Section title="About">
          <Row
            icon="information-circle-outline"
            label="Panelloft"
            subtitle={`Version ${version}`}
          />
          <Row
            icon="document-text-outline"
            label="Third-party notices"
            trailing={onward}
            onPress={() => navigation.navigate('Notices')}
          />
        </Section>
      </ScrollView>
      <SortSheet {...sorting.control} title="Default sort" sort={sort} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: {
    marginVertical: SPACE.s,
    marginLeft: SPACE.xs,
    textTransform: 'uppercase',
    letterSpacing: 0.8,
  },
  group: {
    marginBottom: SPACE.l,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.group,
  },
  paragraph: { marginVertical: SPACE.s },
});
