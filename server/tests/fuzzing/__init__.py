"""Schemathesis generates valid and invalid values from openapi.yaml. None may cause a 5xx.

For a longer run, set FUZZ_EXAMPLE_COUNT (per test) and FUZZ_SEED.
"""
