import cors from "cors";
import helmet from "helmet";

const NONE = ["'none'"];

/** Middleware that sets a policy allowing only what `directives` list. */
export const contentPolicy = (directives) =>
  helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: NONE,
      baseUri: NONE,
      formAction: NONE,
      frameAncestors: NONE,
      ...directives,
    },
  });

/** The headers of every reply. A page replaces the policy with its own. */
export default function headers({ publicUrl }) {
  const isHttps = publicUrl.startsWith("https:");
  const lockDown = contentPolicy({});
  const secure = helmet({
    contentSecurityPolicy: false,
    // Chat apps show the preview picture from their own origins.
    crossOriginResourcePolicy: false,
    // Browsers ignore these over a LAN's plain HTTP, and log an error.
    crossOriginOpenerPolicy: isHttps,
    strictTransportSecurity: isHttps,
    originAgentCluster: false,
    // For browsers and plug-ins that can't run the app.
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  // Another origin is allowed no cookies, so it can do only what it could by itself.
  const allowOrigins = cors({ maxAge: 7200 });
  return (req, res, next) =>
    lockDown(req, res, () =>
      secure(req, res, () =>
        req.headers.origin ? allowOrigins(req, res, next) : next(),
      ),
    );
}
