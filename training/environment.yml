name: broodbook-training
channels: [conda-forge]
dependencies:
  - python=3.11
  - pytorch-cpu=2.13
  - onnx=1.22
  - opencv=5.0
  - numpy=2.4
  - ruff=0.16
  - mypy=2.3
