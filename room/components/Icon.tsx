import hangUp from '@material-symbols/svg-400/rounded/call_end-fill.svg?raw';
import switchCamera from '@material-symbols/svg-400/rounded/cameraswitch.svg?raw';
import close from '@material-symbols/svg-400/rounded/close.svg?raw';
import devices from '@material-symbols/svg-400/rounded/devices.svg?raw';
import people from '@material-symbols/svg-400/rounded/group.svg?raw';
import crowd from '@material-symbols/svg-400/rounded/groups.svg?raw';
import brokenLink from '@material-symbols/svg-400/rounded/link_off.svg?raw';
import lock from '@material-symbols/svg-400/rounded/lock.svg?raw';
import microphone from '@material-symbols/svg-400/rounded/mic.svg?raw';
import microphoneOff from '@material-symbols/svg-400/rounded/mic_off.svg?raw';
import removePerson from '@material-symbols/svg-400/rounded/person_remove.svg?raw';
import camera from '@material-symbols/svg-400/rounded/videocam.svg?raw';
import cameraOff from '@material-symbols/svg-400/rounded/videocam_off.svg?raw';
import offline from '@material-symbols/svg-400/rounded/wifi_off.svg?raw';

const SVG_SOURCES = {
  brokenLink,
  camera,
  cameraOff,
  close,
  crowd,
  devices,
  hangUp,
  lock,
  microphone,
  microphoneOff,
  offline,
  people,
  removePerson,
  switchCamera,
};

export type IconName = keyof typeof SVG_SOURCES;

/** Without `label` the icon is decorative. */
export function Icon({ name, label }: { name: IconName; label?: string }) {
  return (
    <span
      class="icon"
      role="img"
      aria-label={label}
      aria-hidden={!label}
      dangerouslySetInnerHTML={{ __html: SVG_SOURCES[name] }}
    />
  );
}
