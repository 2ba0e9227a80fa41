"""A local payment gateway that implements the contract in docs/payments.md and moves no money."""
