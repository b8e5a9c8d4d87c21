import type { PinPrecision, Position, Status } from '@dispatch/domain';
import type { ReactNode, Ref } from 'react';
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
  /** A word or two, for when there is no room for the caption. */
  shortCaption?: string;
  accuracyM?: number | null;
  /** When a technician was at this position, on the server's clock. */
  seenAt?: string;
  isApproximate?: boolean;
  /** Of a customer's pin. */
  pinPrecision?: PinPrecision | null;
  /** The pin of the task that a technician is on. A line joins the two on the way. */
  destinationId?: string;
  /** Its row in the chooser of a group, where the title and caption would not tell it apart. */
  choice?: { title: string; detail: string };
  /** Work of a later day. */
  isFaint?: boolean;
  /** It opens nothing, so it joins no group and lies under the others. */
  isInert?: boolean;
}

export interface TrailSegment {
  points: Position[];
  isGap: boolean;
  isUncertain?: boolean;
}

export interface MapLine {
  kind: 'driven' | 'uncertain' | 'gap' | 'ahead';
  points: Position[];
}

export interface MapViewProps {
  label: string;
  pins: MapPin[];
  trail?: TrailSegment[];
  /** The view follows this pin and its destination, and otherwise all pins and the trail. */
  followedId?: string;
  /** A change makes a view that was moved by hand follow again. */
  fitKey?: string | number | null;
  /** The view starts among these places, the first above all, while there is no pin. */
  startNear?: Position[];
  onFitAll?: () => void;
  onPinPress?: (id: string) => void;
  /** Makes a tap place the customer's pin, and lets that pin be dragged. */
  onPlace?: (position: Position) => void;
  /** Called with whether streets are drawn. */
  onTilesChange?: (hasTiles: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

export interface SurfaceHandle {
  moveTo(camera: Camera, isInstant?: boolean): void;
}

export interface PinOptions {
  /** For whatever follows a position. */
  movingStyle?: ViewStyle;
  /** Google's map lies beside the pins, and would never get a gesture that starts on one. */
  letsTouchesThrough?: boolean;
}

/** What each form of the map is given by the frame around it. */
export interface SurfaceProps extends Pick<MapViewProps, 'onTilesChange'> {
  ref: Ref<SurfaceHandle>;
  size: Size;
  /** The view to open on. A surface can mount again, or give way to another. */
  getCamera(): Camera;
  lines: MapLine[];
  renderPins(camera: Camera, options?: PinOptions): ReactNode;
  /** A tap on a map whose pins let touches through. It may be meant for one of them. */
  onTapThrough(position: Position): void;
  /** The place that "Open in Maps" shows, or else the middle of the view. */
  mainPosition?: Position;
  onCameraChange(camera: Camera): void;
  onMoveByHand(): void;
  onTap?: (position: Position) => void;
}
