"""The client of an EFA departure monitor, such as that of LINZ AG LINIEN."""
