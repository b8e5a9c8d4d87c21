import type { Position, Status } from '@dispatch/domain';
import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Camera, Size } from './camera';

export interface MapPin {
  id: string;
  testID?: string;
  kind: 'customer' | 'technician';
  position: Position;
  status: Status;
  isStale?: boolean;
  title: string;
  caption?: string;
  accuracyM?: number | null;
}

export interface TrailSegment {
  points: Position[];
  isGap: boolean;
}

export interface MapContent {
  pins: MapPin[];
  trail?: TrailSegment[];
  onPinPress?: (id: string) => void;
  /** Makes a tap place the customer's pin, and lets that pin be dragged. */
  onPlace?: (position: Position) => void;
}

export interface MapViewProps extends MapContent {
  label: string;
  /** The view fits the pins and the trail when they first appear, and again whenever this changes. */
  fitKey?: string | number | null;
  style?: StyleProp<ViewStyle>;
}

export interface SurfaceHandle {
  moveTo(camera: Camera): void;
  zoomBy(levels: number): void;
}

/** What each form of the map is given by the frame around it. */
export interface SurfaceProps extends MapContent {
  ref: Ref<SurfaceHandle>;
  size: Size;
  /** Read when the surface mounts. */
  initialCamera: Camera;
}
