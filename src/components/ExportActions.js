export const ExportActions = () => null;
