import type { ComponentType } from 'react';
import type { PreviewPhone } from '../stand-ins/browser/device';

export const Notifications: ComponentType<{ phone: PreviewPhone }> = () => null;
