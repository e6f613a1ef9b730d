import { AccessoryWidgetBackground, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  environment,
  font,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetProps } from './widget-props';

/** The system colours Lock Screen widgets. `props` is undefined in WidgetKit's loading placeholder. */
function LockScreenLayout(props: WidgetProps | undefined, widget: WidgetEnvironment): JSX.Element {
  'widget';
  const transparentBackground = containerBackground('clear', 'widget');
  if (!props) return <Spacer modifiers={[transparentBackground]} />;

  const { entry } = props;
  const rootModifiers = [transparentBackground, environment('locale', props.timerLocale)];
  const timerInterval = entry && { lower: new Date(entry.startsAt), upper: new Date(entry.endsAt) };

  if (widget.widgetFamily === 'accessoryInline') {
    if (!entry) return <Text modifiers={rootModifiers}>{props.shortPlaceholder}</Text>;
    return (
      <Text modifiers={rootModifiers}>
        {entry.title} <Text timerInterval={timerInterval} />
      </Text>
    );
  }

  const renderLine = (text: string, size: number, lineCount: number): JSX.Element => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold' }),
        lineLimit(lineCount),
        minimumScaleFactor(0.7),
        multilineTextAlignment('center'),
      ]}
    >
      {text}
    </Text>
  );
  const renderTimer = (size: number): JSX.Element => (
    <Text
      timerInterval={timerInterval}
      modifiers={[
        font({ size, weight: 'medium' }),
        monospacedDigit(),
        lineLimit(1),
        minimumScaleFactor(0.8),
        multilineTextAlignment('center'),
      ]}
    />
  );

  if (widget.widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={rootModifiers}>
        <AccessoryWidgetBackground />
        <VStack spacing={0} modifiers={[padding({ horizontal: 4 })]}>
          {entry ? renderLine(entry.prayerName, 12, 1) : renderLine(props.shortPlaceholder, 12, 2)}
          {entry && renderTimer(13)}
        </VStack>
      </ZStack>
    );
  }

  return (
    <VStack spacing={0} modifiers={rootModifiers}>
      {entry ? renderLine(entry.summary, 15, 1) : renderLine(props.placeholder, 15, 3)}
      {entry && renderTimer(28)}
    </VStack>
  );
}

export const lockScreenWidget = createWidget<WidgetProps>('LockScreenWidget', LockScreenLayout);
