import type { ReactElement } from 'react';
import { EntryFrame } from '@/components/entry/entry-frame';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

export function InsecureScreen({ address }: { address: string }): ReactElement {
  const { hostname, port } = new URL(address);
  return (
    <EntryFrame
      title="Open this over https"
      subtitle="Over plain http the browser cannot encrypt guest records or use the camera."
    >
      <Notice
        title="On another computer"
        message={`Open https://${hostname}/app/`}
        icon="lock-closed"
      />
      <Notice
        title="On the server itself"
        message={`Open http://localhost${port && `:${port}`}/app/`}
        icon="desktop"
      />
      <Text variant="secondary">
        If the https address does not open, ask whoever runs the server to set up https.
      </Text>
    </EntryFrame>
  );
}
