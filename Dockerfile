FROM node:24-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm ci --ignore-scripts
ARG EXPO_PUBLIC_SENTRY_DSN=""
RUN npm run build
# Only what the built server imports, at the lockfile's versions.
RUN npm ci --ignore-scripts --omit=dev --workspaces=false

FROM node:24-bookworm-slim
WORKDIR /app
ARG EXPO_PUBLIC_SENTRY_DSN=""
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data EXPO_PUBLIC_SENTRY_DSN=$EXPO_PUBLIC_SENTRY_DSN
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/dist dist
RUN install -d -o node -g node /data
USER node
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["node", "dist/server/main.js"]
CMD ["serve"]
