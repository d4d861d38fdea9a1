import {
  createSubjectSelector,
  type SubjectSelector,
} from "../subjectSelector";

function getNextSubjectName(selector: SubjectSelector) {
  selector.advanceTour();
  return selector.state.getState().subjectNames.back;
}

it("moves to another scene without a sample parameter", () => {
  expect(getNextSubjectName(createSubjectSelector(null))).toBe("food-3");
});

it("keeps its subject once the tour is stopped", () => {
  const selector = createSubjectSelector(null);
  selector.stopTour();
  expect(getNextSubjectName(selector)).toBe("travel-1");
});

it("keeps the subject of a sample parameter", () => {
  expect(getNextSubjectName(createSubjectSelector("pet-2"))).toBe("pet-2");
});
