import { CHAIR, TestStudy } from "@hazroom/domain/test/testStudy";
import { renderHook } from "@testing-library/react-native";
import { useRegister } from "./useRegister";

const mockMembers = { activeMembers: [CHAIR] };
jest.mock("../../hooks/useMembers", () => ({ useMembers: () => mockMembers }));

it("replaces one row for a mark, so that only that row renders again", () => {
  const study = new TestStudy();
  const lastSession = study.startSession("2027-03-10");
  for (let index = 0; index < 39; index += 1) {
    study.markAttendance(lastSession, `Guest ${index}`, "observer");
  }
  const session = study.startSession("2027-03-11");
  study.markAttendance(session, CHAIR, "chair");
  const { result, rerender } = renderHook(() =>
    useRegister({ ...study.snapshot, syncStateById: new Map() }, session),
  );
  const previousRows = result.current.rows;

  const attendance = study.markAttendance(session, "Guest 7", "scribe");
  rerender({});

  expect(result.current.rows).toHaveLength(40);
  expect(result.current.rows.filter((row, index) => row !== previousRows[index])).toEqual([
    attendance,
  ]);
});
