export type SettingsRoutes = Record<never, never>;
