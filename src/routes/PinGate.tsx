import type { ReactNode } from 'react';

export const PinGate = ({ children }: { children: ReactNode }) => children;
