import { useEffect, useState } from 'react';

import { App } from '@/App';

import { DeveloperPanel } from './DeveloperPanel';
import { startDevEnvironment, type DevEnvironment } from './startDevEnvironment';

export function DevApp() {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);
  useEffect(() => {
    void startDevEnvironment().then(setEnvironment);
  }, []);
  if (!environment) return null;

  return (
    <>
      <App services={environment.services} />
      <DeveloperPanel options={environment.options} />
    </>
  );
}
