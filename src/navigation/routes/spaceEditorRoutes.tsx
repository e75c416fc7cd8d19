export type SpaceEditorParamList = { SpaceEditor: { spaceId?: string } };

export const spaceEditorRoutes = <></>;
