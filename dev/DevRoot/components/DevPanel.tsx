import {ActionRow} from '@/components/blocks/ActionRow/ActionRow';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Screen} from '@/components/blocks/Screen/Screen';
import {Section} from '@/components/blocks/Section/Section';
import {TabHeader} from '@/components/blocks/TabHeader/TabHeader';
import {ToggleRow} from '@/components/blocks/ToggleRow/ToggleRow';
import {useState, type FC} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {TEST_LOGIN_EMAIL} from '../../createDevEnvironment';
import {fireReminder, loadSnapshot, resetInstall} from '../../devActions';
import {createExtremeSnapshot, createTypicalSnapshot} from '../../sampleData/sampleSnapshots';
import type {DevEnvironment} from '../../types';

interface DevPanelProps {
  environment: DevEnvironment;
  onRelaunch: () => void;
}

export const DevPanel: FC<DevPanelProps> = ({environment: {dependencies, switches}, onRelaunch}) => {
  const [isOpen, setIsOpen] = useState(false);
  const [switchValues, setSwitchValues] = useState<Record<string, boolean>>({});

  async function runAction(action: Promise<void>): Promise<void> {
    await action;
    setIsOpen(false);
  }

  if (!isOpen) {
    // The handle fits in the screen margin, so it covers no control.
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        className="absolute right-0 top-[42%] h-14 w-3.5 items-end justify-center"
        onPress={() => setIsOpen(true)}
      >
        <View className="h-10 w-1.5 rounded-l-full bg-track" />
      </Pressable>
    );
  }
  return (
    <View className="absolute inset-0">
      <Screen>
        <ScrollView contentContainerClassName="w-full max-w-[520px] self-center pb-12">
          <TabHeader title="Dev panel">
            <Button variant="text" label="Close panel" onPress={() => setIsOpen(false)} />
          </TabHeader>
          <View className="gap-4 px-4">
            <Section
              title="Data"
              footnote={`Test login: ${TEST_LOGIN_EMAIL}. Its backup holds the sample data, and its code appears as a banner.`}
            >
              <RowGroup>
                <ActionRow
                  icon="albums-outline"
                  title="Load sample data"
                  onPress={() => runAction(loadSnapshot(dependencies, createTypicalSnapshot()).then(onRelaunch))}
                />
                <ActionRow
                  icon="barbell-outline"
                  title="Load extreme data"
                  onPress={() => runAction(loadSnapshot(dependencies, createExtremeSnapshot()).then(onRelaunch))}
                />
                <ActionRow
                  icon="refresh"
                  title="Reset to a fresh install"
                  onPress={() => runAction(resetInstall(dependencies).then(onRelaunch))}
                />
              </RowGroup>
            </Section>
            <Section title="Notifications">
              <RowGroup>
                <ActionRow
                  icon="moon-outline"
                  title="Fire the month-end reminder"
                  onPress={() => runAction(fireReminder(dependencies, 'monthEnd'))}
                />
                <ActionRow
                  icon="sunny-outline"
                  title="Fire the month-start reminder"
                  onPress={() => runAction(fireReminder(dependencies, 'monthStart'))}
                />
              </RowGroup>
            </Section>
            {switches.length > 0 && (
              <Section title="Failures">
                <Card className="py-2">
                  {switches.map(({label, onChange}) => (
                    <ToggleRow
                      key={label}
                      label={label}
                      value={switchValues[label] ?? false}
                      onChange={(isOn) => {
                        onChange(isOn);
                        setSwitchValues({...switchValues, [label]: isOn});
                      }}
                    />
                  ))}
                </Card>
              </Section>
            )}
          </View>
        </ScrollView>
      </Screen>
    </View>
  );
};
