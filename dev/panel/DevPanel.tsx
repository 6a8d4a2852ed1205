import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PALETTES } from '@/constants/theme';

import type { DevEnvironment } from '../createDevEnvironment';
import { listPanelSections, type PanelAction } from './panelSections';

type DevPanelProps = { environment: DevEnvironment; onRelaunch: () => void };

/** Occupies its own area below the app, so that it never covers a screen. */
export function DevPanel({ environment, onRelaunch }: DevPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const [status, setStatus] = useState('');

  async function runAction({ label, run, requiresRelaunch }: PanelAction): Promise<void> {
    setStatus(`Running: ${label}`);
    try {
      await run();
      if (requiresRelaunch) onRelaunch();
      setStatus(`Done: ${label}`);
    } catch (error) {
      setStatus(String(error));
    }
  }

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        style={styles.bar}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text style={styles.text}>Dev panel {isOpen ? '▾' : '▴'}</Text>
        <Text style={styles.text} numberOfLines={1}>
          {status}
        </Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.sections}>
          {listPanelSections(environment).map(({ title, actions }, index) => (
            <View key={index}>
              <Text style={styles.text}>{title}</Text>
              <View style={styles.actions}>
                {actions.map((action) => (
                  <Pressable
                    key={action.label}
                    role="button"
                    style={styles.action}
                    onPress={() => runAction(action)}
                  >
                    <Text style={styles.text}>{action.label}</Text>
                  </Pressable>
                ))}
              </View>
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: PALETTES.dark.muted, paddingHorizontal: 12 },
  bar: { height: 28, flexDirection: 'row', alignItems: 'center', gap: 16 },
  sections: { maxHeight: 200 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 4, paddingBottom: 10 },
  action: { backgroundColor: PALETTES.dark.border, borderRadius: 8, padding: 8 },
  text: { color: PALETTES.dark.foreground, fontSize: 12 },
});
