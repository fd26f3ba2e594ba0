import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { Choice } from '../../components/Choice';
import { Page } from '../../components/Page';
import { PrivacyNotice } from '../../components/PrivacyNotice';
import { Section } from '../../components/Section';
import { useSettings } from '../../stores/settings';
import { space, type } from '../../theme';
import { askToClearTape, askToDeleteAllData } from './deletions';
import { PlanStatus } from './PlanStatus';

const ANGLE_MODES = [
  { mode: 'deg', name: 'DEG', label: 'DEG, degrees' },
  { mode: 'rad', name: 'RAD', label: 'RAD, radians' },
] as const;

const OPENINGS = [
  { hidden: false, label: 'Show the answer' },
  { hidden: true, label: 'Try it myself first' },
] as const;

export function SettingsPage(): ReactElement {
  const { defaultAngleMode, tryItFirst, update } = useSettings();
  return (
    <Page title="Settings">
      <Section title="Your plan">
        <PlanStatus />
      </Section>
      <Section title="Default angle mode">
        <View role="radiogroup" aria-label="Default angle mode" style={styles.modes}>
          {ANGLE_MODES.map(({ mode, name, label }) => (
            <Choice
              key={mode}
              label={label}
              chosen={mode === defaultAngleMode}
              onChoose={() => void update({ defaultAngleMode: mode })}
            >
              <Text style={type.label}>{name}</Text>
            </Choice>
          ))}
        </View>
      </Section>
      <Section title="When a solution opens">
        <View role="radiogroup" aria-label="When a solution opens" style={styles.modes}>
          {OPENINGS.map(({ hidden, label }) => (
            <Choice
              key={label}
              label={label}
              chosen={hidden === tryItFirst}
              onChoose={() => void update({ tryItFirst: hidden })}
            >
              <Text style={type.label}>{label}</Text>
            </Choice>
          ))}
        </View>
      </Section>
      <Section title="Your data">
        <ActionRow
          title="Clear calculator history"
          detail="Empties the tape"
          icon="broom"
          onPress={() => void askToClearTape()}
        />
        <ActionRow
          title="Delete all my data"
          detail="On this device and on our server"
          icon="trash-can-outline"
          tone="danger"
          onPress={() => void askToDeleteAllData()}
        />
      </Section>
      <Section title="Privacy">
        <PrivacyNotice />
      </Section>
      <Text style={styles.version}>Version {Constants.expoConfig?.version}</Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  version: { ...type.caption, textAlign: 'center' },
});
