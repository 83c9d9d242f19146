import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VisibleCall } from '@/calls/CallController';
import { canCallAgain, isActivePhase } from '@/calls/callState';
import { useCallActions } from '@/calls/useCallActions';
import type { IconName } from '@/components/ui/Icon';
import { playHaptic } from '@/utils/haptics';

import { CallControl } from './CallControl';

interface CallSwitchProps {
  icon: IconName;
  label: string;
  /** Shown while `isOn`. A screen reader keeps `label` and reports the state. */
  selectedLabel?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function CallSwitch({ icon, label, selectedLabel = label, isOn, onChange }: CallSwitchProps) {
  return (
    <CallControl
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      icon={icon}
      label={isOn ? selectedLabel : label}
      variant={isOn ? 'selected' : 'translucent'}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
    />
  );
}

function IncomingControls({ call: { session } }: { call: VisibleCall }) {
  const { t } = useTranslation();
  const { answerCall } = useCallActions();

  return (
    <View className="flex-row justify-between">
      <CallControl
        icon="call-end"
        variant="destructive"
        label={t('calls.controls.decline')}
        onPress={() => session.endCall()}
      />
      <CallControl
        icon="call"
        variant="positive"
        label={t('calls.controls.answer')}
        onPress={() => answerCall(session)}
      />
    </View>
  );
}

function ActiveControls({ call: { session, isMuted, isSpeakerOn } }: { call: VisibleCall }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row">
      <CallSwitch
        icon="mic-off"
        label={t('calls.controls.mute')}
        selectedLabel={t('calls.controls.muted')}
        isOn={isMuted}
        onChange={(isOn) => session.setMuted(isOn)}
      />
      <CallSwitch
        icon="volume-up"
        label={t('calls.controls.speaker')}
        isOn={isSpeakerOn}
        onChange={(isOn) => session.setSpeaker(isOn)}
      />
      <CallControl
        icon="call-end"
        variant="destructive"
        label={t('calls.controls.hangUp')}
        onPress={() => session.endCall()}
      />
    </View>
  );
}

function ResultControls({ call }: { call: VisibleCall }) {
  const { t } = useTranslation();
  const { startCall } = useCallActions();
  const hasCallAgain = canCallAgain(call.phase);

  return (
    <View className={`flex-row ${hasCallAgain ? 'justify-between' : 'justify-center'}`}>
      <CallControl
        icon="close"
        label={t('common.close')}
        onPress={() => call.session.dismissResult()}
      />
      {hasCallAgain && (
        <CallControl
          icon="call"
          variant="positive"
          label={t('calls.controls.callAgain')}
          onPress={() => startCall(call)}
        />
      )}
    </View>
  );
}

export function CallControls({ call }: { call: VisibleCall }) {
  if (call.phase === 'incoming') {
    return <IncomingControls call={call} />;
  }
  return isActivePhase(call.phase) ? (
    <ActiveControls call={call} />
  ) : (
    <ResultControls call={call} />
  );
}
