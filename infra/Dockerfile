# The image of the API, the workers and the scheduler. Its build context is apps/api.

FROM python:3.11-slim AS build
RUN apt-get update \
  && apt-get install --yes --no-install-recommends gettext \
  && pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction
COPY . .
RUN .venv/bin/django-admin compilemessages --ignore .venv

FROM python:3.11-slim
RUN useradd --uid 10001 twonook \
  && install --directory --owner twonook /var/lib/twonook/blobs
COPY --from=build /app /app
ENV PATH=/app/.venv/bin:$PATH \
  PYTHONUNBUFFERED=1 \
  BLOB_DIRECTORY=/var/lib/twonook/blobs
WORKDIR /app
USER twonook
EXPOSE 8000
CMD ["python", "manage.py", "serve", "--host", "0.0.0.0"]
