import {z} from 'zod';

const tokenSchema = z.string().min(1).max(4096);

export const signInConfigSchema = z
  .object({
    issuer: z.string(),
    authorizationEndpoint: z.string(),
    tokenEndpoint: z.string(),
    clientId: z.string(),
    scopes: z.array(z.string()),
  })
  .meta({id: 'SignInConfig'});

export const sessionCreateSchema = z
  .object({code: tokenSchema, codeVerifier: tokenSchema, redirectUri: tokenSchema})
  .meta({id: 'SessionCreate'});

export const refreshTokenSchema = z.object({refreshToken: tokenSchema}).meta({id: 'RefreshToken'});

export const tokenPairSchema = z
  .object({accessToken: z.string(), refreshToken: z.string()})
  .meta({id: 'TokenPair'});
