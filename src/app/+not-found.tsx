import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export default function NotFound(): ReactElement {
  return <Redirect href="/" />;
}
