# Untested: this file has never been built. docs/operations.md says what was run in its place.
FROM node:22-bookworm AS build
WORKDIR /opt/conference
COPY package.json package-lock.json ./
RUN npm ci --ignore-scripts
COPY . .
RUN npm run build && npm prune --omit=dev --ignore-scripts

FROM node:22-bookworm-slim
WORKDIR /opt/conference
COPY --from=build /opt/conference/package.json ./
COPY --from=build /opt/conference/node_modules node_modules
COPY --from=build /opt/conference/dist dist
RUN chmod +x dist/server/main.js \
  && ln -s /opt/conference/dist/server/main.js /usr/local/bin/conference \
  && install -d -o node -g node /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 8080
HEALTHCHECK --interval=10s --timeout=5s --start-period=20s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/ready`).then((r) => process.exit(r.ok ? 0 : 1))"]
CMD ["conference", "serve"]
