import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Message, type MessageProps } from './Message';

/** The layout of empty, error and result states. */
export function MessageCard(props: MessageProps): ReactNode {
  return (
    <Card>
      <View className="px-1 pb-1 pt-4">
        <Message {...props} />
      </View>
    </Card>
  );
}
