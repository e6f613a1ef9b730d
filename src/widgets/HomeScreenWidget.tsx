import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  background,
  containerBackground,
  dynamicTypeSize,
  environment,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  shapes,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetProps } from './widget-props';

/** `props` is undefined in WidgetKit's loading placeholder. */
function HomeScreenLayout(props: WidgetProps | undefined, widget: WidgetEnvironment): JSX.Element {
  'widget';
  if (!props) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const { entry } = props;
  const palette = props.palettes[widget.colorScheme ?? 'light'];
  const isSmall = widget.widgetFamily === 'systemSmall';
  const isReversed = props.rowOrder === 'reversed';
  const rootModifiers = [
    // iOS 16 has no content margins.
    padding({ all: widget.widgetContentMargins ? 0 : 16 }),
    containerBackground(palette.surface, 'widget'),
    dynamicTypeSize({ max: 'xLarge' }),
  ];
  const dropIcon = (
    <Image
      systemName="drop.fill"
      size={entry ? 14 : 26}
      color={palette.currentGraphic}
      modifiers={[accessibilityHidden()]}
    />
  );

  if (!entry) {
    return (
      <VStack spacing={8} modifiers={rootModifiers}>
        {dropIcon}
        <Text
          modifiers={[
            font({ textStyle: 'footnote' }),
            foregroundStyle(palette.textSecondary),
            multilineTextAlignment('center'),
          ]}
        >
          {props.placeholder}
        </Text>
      </VStack>
    );
  }

  const startAlignment = isReversed ? 'trailing' : 'leading';
  const endAlignment = isReversed ? 'leading' : 'trailing';
  const orderRow = (children: JSX.Element[]): JSX.Element[] => (isReversed ? children.reverse() : children);
  const renderLine = (text: string, color: string, style: Parameters<typeof font>[0]): JSX.Element => (
    <Text modifiers={[font(style), foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.6)]}>
      {text}
    </Text>
  );
  const renderCaption = (text: string): JSX.Element =>
    renderLine(text, palette.textSecondary, { textStyle: 'caption' });

  const title = renderLine(entry.title, palette.primary, { textStyle: 'headline', design: 'serif' });
  const timer = (
    <Text
      timerInterval={{ lower: new Date(entry.startsAt), upper: new Date(entry.endsAt) }}
      modifiers={[
        font({ size: isSmall ? 28 : 32, weight: 'medium' }),
        monospacedDigit(),
        foregroundStyle(palette.textPrimary),
        multilineTextAlignment(isSmall ? 'center' : startAlignment),
        environment('locale', props.timerLocale),
      ]}
    />
  );

  if (isSmall) {
    return (
      <VStack spacing={2} modifiers={rootModifiers}>
        {dropIcon}
        <Spacer minLength={0} />
        {title}
        {timer}
        <Spacer minLength={0} />
        {renderLine(entry.summary, palette.current, { textStyle: 'caption', weight: 'semibold' })}
        {renderCaption(props.city)}
      </VStack>
    );
  }

  // A tinted Home Screen draws every opaque colour alike, so a fill would hide the text on it.
  const highlightColor = widget.widgetRenderingMode === 'accented' ? 'clear' : palette.currentContainer;
  const cells = entry.cells.map((cell, index) => {
    const isNext = index === entry.nextCellIndex;
    const style = { textStyle: 'caption', weight: isNext ? 'bold' : 'regular' } as const;
    return (
      <VStack
        key={cell.name}
        spacing={2}
        modifiers={[
          padding({ vertical: 7, horizontal: 3 }),
          frame({ maxWidth: Infinity }),
          background(isNext ? highlightColor : 'clear', shapes.roundedRectangle({ cornerRadius: 12 })),
          accessibilityElement('combine'),
        ]}
      >
        {renderLine(cell.name, isNext ? palette.current : palette.textSecondary, style)}
        {renderLine(cell.time, isNext ? palette.current : palette.textPrimary, style)}
      </VStack>
    );
  });

  return (
    <VStack spacing={0} modifiers={rootModifiers}>
      <HStack spacing={8}>
        {orderRow([
          <VStack key="countdown" alignment={startAlignment} spacing={0}>
            {title}
            {timer}
          </VStack>,
          <VStack key="date" alignment={endAlignment} spacing={3}>
            {dropIcon}
            {renderCaption(entry.dateLabel)}
            {renderCaption(props.city)}
          </VStack>,
        ])}
      </HStack>
      <Spacer minLength={4} />
      <HStack spacing={2}>{orderRow(cells)}</HStack>
    </VStack>
  );
}

export const homeScreenWidget = createWidget<WidgetProps>('HomeScreenWidget', HomeScreenLayout);
