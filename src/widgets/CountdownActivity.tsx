import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  environment,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityEnvironment, type LiveActivityLayout } from 'expo-widgets';
import type { JSX } from 'react';

import type { ActivityProps } from './widget-props';

function CountdownLayout(props: ActivityProps, activity: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const hasBegun = activity.isStale === true;
  const isReversed = props.rowOrder === 'reversed';

  const renderLine = (text: string, style: Parameters<typeof font>[0]): JSX.Element => (
    <Text modifiers={[font(style), foregroundStyle(props.textColor), lineLimit(1), minimumScaleFactor(0.7)]}>
      {text}
    </Text>
  );
  const renderDropIcon = (size: number): JSX.Element => (
    <Image
      key="drop"
      systemName="drop.fill"
      size={size}
      color={props.accentColor}
      modifiers={[accessibilityLabel(props.featureName)]}
    />
  );
  // Timer text takes all the width that it is offered, so its frame is sized for `60:00`.
  const renderTimer = (size: number): JSX.Element => (
    <Text
      key="timer"
      timerInterval={{ lower: new Date(props.startsAt), upper: new Date(props.endsAt) }}
      modifiers={[
        font({ size, weight: 'medium' }),
        monospacedDigit(),
        foregroundStyle(props.accentColor),
        lineLimit(1),
        minimumScaleFactor(0.7),
        multilineTextAlignment('center'),
        frame({ width: size * 3.2 }),
        environment('locale', props.timerLocale),
      ]}
    />
  );

  const children = [
    <VStack key="labels" alignment={isReversed ? 'trailing' : 'leading'} spacing={2}>
      {renderLine(hasBegun ? props.begunTitle : props.title, {
        textStyle: 'title3',
        weight: 'semibold',
        design: 'serif',
      })}
      {renderLine(props.summary, { textStyle: 'footnote' })}
    </VStack>,
    <Spacer key="spacer" />,
    hasBegun ? renderDropIcon(28) : renderTimer(36),
  ];
  const row = isReversed ? children.reverse() : children;

  return {
    banner: (
      <HStack modifiers={[padding({ all: 16 }), activityBackgroundTint(props.backgroundColor)]}>{row}</HStack>
    ),
    expandedBottom: <HStack modifiers={[padding({ horizontal: 8 })]}>{row}</HStack>,
    compactLeading: renderLine(props.prayerName, { size: 14, weight: 'semibold' }),
    compactTrailing: hasBegun ? renderDropIcon(14) : renderTimer(14),
    minimal: renderDropIcon(14),
  };
}

export const countdownActivity = createLiveActivity<ActivityProps>('CountdownActivity', CountdownLayout);
