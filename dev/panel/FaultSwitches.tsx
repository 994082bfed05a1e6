import type { ReactElement } from 'react';

import { RowGroup } from '../../src/ui/Card';
import { Section } from '../../src/ui/Section';
import { SegmentedControl } from '../../src/ui/SegmentedControl';
import { SwitchRow } from '../../src/ui/SwitchRow';
import type { FakeSwitches } from '../fakeClock/fakeSwitches';

type FlagName = {
  [Name in keyof FakeSwitches]: FakeSwitches[Name] extends boolean ? Name : never;
}[keyof FakeSwitches];

interface FlagRow {
  name: FlagName;
  title: string;
  testID?: string;
}

const CLOCK_ROWS: FlagRow[] = [
  { name: 'isPowered', title: 'Power', testID: 'fake-clock-power' },
  { name: 'isSilent', title: 'Stay silent' },
  { name: 'shouldLoseNextAck', title: 'Lose the next ACK' },
  { name: 'shouldLoseNextFrame', title: 'Lose the next frame' },
  { name: 'isDistantClockOn', title: 'Second clock, out of reach' },
];

const PHONE_ROWS: FlagRow[] = [
  { name: 'isBluetoothOn', title: 'Bluetooth on' },
  { name: 'isLocationOn', title: 'Location on' },
  { name: 'isSupported', title: 'Bluetooth supported' },
  { name: 'shouldFailScans', title: 'Fail scans' },
];

const ACK_DELAYS = [
  { value: 50, label: 'ACK in 50 ms' },
  { value: 1500, label: '1.5 s' },
  { value: 3000, label: '3 s' },
];

const PERMISSIONS = [
  { value: 'granted', label: 'Allowed' },
  { value: 'undetermined', label: 'Not asked' },
  { value: 'denied', label: 'Denied' },
] as const;

interface FaultSwitchesProps {
  switches: FakeSwitches;
  onChange: (changes: Partial<FakeSwitches>) => void;
}

export function FaultSwitches({ switches, onChange }: FaultSwitchesProps): ReactElement {
  function renderFlagRow({ name, ...rowProps }: FlagRow): ReactElement {
    return (
      <SwitchRow
        key={name}
        isOn={switches[name]}
        onChange={(isOn) => onChange({ [name]: isOn })}
        {...rowProps}
      />
    );
  }

  return (
    <>
      <Section title="Clock">
        <RowGroup>
          {CLOCK_ROWS.map(renderFlagRow)}
          <SwitchRow
            title="Unknown protocol version"
            isOn={switches.protocolVersion !== 1}
            onChange={(isOn) => onChange({ protocolVersion: isOn ? 2 : 1 })}
          />
        </RowGroup>
        <SegmentedControl
          options={ACK_DELAYS}
          value={switches.ackDelayMs}
          onChange={(ackDelayMs) => onChange({ ackDelayMs })}
        />
      </Section>
      <Section title="Phone and its Bluetooth permission">
        <RowGroup>{PHONE_ROWS.map(renderFlagRow)}</RowGroup>
        <SegmentedControl
          options={PERMISSIONS}
          value={switches.permission}
          onChange={(permission) => onChange({ permission })}
        />
      </Section>
    </>
  );
}
