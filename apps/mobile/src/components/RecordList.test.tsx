import { render, screen } from "@testing-library/react-native";
import { RecordList } from "./RecordList";
import { Text } from "./Text";

type Item = { id: string; text: string };

// FlashList reports its first layout from an animation frame.
jest.useFakeTimers();

it.each([undefined, 4])(
  "renders one of 10,000 items when it changes, with columnCount %s",
  (columnCount) => {
    const items = Array.from({ length: 10_000 }, (_, index) => ({
      id: String(index),
      text: "Open",
    }));
    const renderItem = jest.fn(({ text }: Item) => <Text>{text}</Text>);
    const listProps = { label: "Questions", renderItem, columnCount };
    render(<RecordList {...listProps} items={items} />);
    // The second render adds the rows within the draw distance.
    screen.rerender(<RecordList {...listProps} items={[...items]} />);
    renderItem.mockClear();

    const changedItem = { id: "2", text: "Answered" };
    screen.rerender(<RecordList {...listProps} items={items.with(2, changedItem)} />);

    expect(screen.getByText("Answered")).toBeTruthy();
    expect(renderItem.mock.calls).toEqual([[changedItem]]);
  },
);
