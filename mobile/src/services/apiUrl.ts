const configuredUrl = process.env.EXPO_PUBLIC_API_URL || 'http://localhost:8000';

export const apiUrl = new URL(configuredUrl).origin;
